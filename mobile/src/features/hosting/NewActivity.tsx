// Creating an activity: the steps on the saved draft, or the reason why they cannot start.
import { LIMITS } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button, Notice } from '@/components';
import { clearDraft } from './draftStore';
import { HostingStop } from './HostingStop';
import { HostingSteps } from './HostingSteps';
import { useNewActivity } from './useNewActivity';

const TITLE = 'New activity';

export function NewActivity() {
  const navigation = useNavigation();
  const { form, submit, close, startOver, resumed, hosted, atLimit, published, openPublished } =
    useNewActivity();
  // What looked like a failure was none.
  const { reset } = submit;
  useEffect(() => {
    if (published) reset();
  }, [published, reset]);

  if (published) {
    return (
      <HostingStop
        header={TITLE}
        icon="checkmark-circle"
        title="Your last draft was published"
        message={`“${published.title}” reached the server, though the answer did not reach you. Open it to check the details.`}
        action={{ label: 'Open it', onPress: () => openPublished(published) }}
      >
        <Button label="Create another" variant="tinted" onPress={clearDraft} />
      </HostingStop>
    );
  }
  if (atLimit) {
    return (
      <HostingStop
        header={TITLE}
        icon="calendar"
        title={`You are hosting ${LIMITS.upcomingHosted} upcoming activities`}
        message="That is the most at one time. Cancel one, or wait until one has ended."
        action={{
          label: 'See my activities',
          onPress: () =>
            navigation.navigate(
              'Tabs',
              { screen: 'MyActivities', params: { screen: 'Upcoming' } },
              { pop: true },
            ),
        }}
      />
    );
  }

  const restart = { label: 'Start over', onPress: () => void startOver() };
  const isLastAllowed = form.step === 'category' && hosted === LIMITS.upcomingHosted - 1;
  return (
    <HostingSteps
      form={form}
      title={TITLE}
      onClose={close}
      submit={submit}
      above={
        <>
          {resumed && (
            <Notice
              icon="document-text"
              message={`Draft: ${form.draft.title || 'no title yet'}`}
              action={restart}
            />
          )}
          {isLastAllowed && (
            <Notice
              message={`You can host ${LIMITS.upcomingHosted} upcoming activities at a time, and this is the last of them.`}
            />
          )}
        </>
      }
      below={form.step === 'preview' && !resumed && <Button {...restart} variant="plain" compact />}
    />
  );
}
