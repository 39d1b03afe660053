// The report sheet: the target, a reason and a note. Once it is sent, it offers Block.
import { beginningOf, LIMITS, REPORT_REASON_LABELS, REPORT_REASONS } from '@nearby/core';
import { View } from 'react-native';
import { useOnline } from '@/api/connection';
import {
  Avatar,
  Button,
  ChipGroup,
  Field,
  Notice,
  OfflineBanner,
  Row,
  Sheet,
  Text,
  TextField,
} from '@/components';
import { useBlocked } from '@/data/blocks';
import { categoryLooks, makeStyles, radii, space } from '@/theme';
import { BlockButton } from './BlockButton';
import { changeDraft, noteProblem, useDraft } from './reportDrafts';
import type { ReportController } from './useReport';

interface Props {
  report: ReportController;
}

const REASONS = REPORT_REASONS.map((value) => ({ value, label: REPORT_REASON_LABELS[value] }));

/** Reads the draft itself: props cross the sheet's portal a render late, which moves the caret. */
function Form({ report: { person, activity, message, draftId, tried, sending } }: Props) {
  const styles = useStyles();
  const { reason, note = '' } = useDraft(draftId);
  const target = activity
    ? {
        icon: categoryLooks[activity.category].icon,
        title: activity.title,
        subtitle: `Hosted by ${person.displayName}`,
      }
    : {
        leading: <Avatar person={person} />,
        title: person.displayName,
        subtitle: message && `“${beginningOf(message.text, LIMITS.quoted)}”`,
      };

  return (
    <>
      <Row {...target} style={styles.target} />
      <Field label="Reason" error={tried && !reason ? 'Choose a reason.' : undefined}>
        <ChipGroup
          label="Reason"
          options={REASONS}
          selected={reason}
          onPress={(chosen) => sending || changeDraft(draftId, { reason: chosen })}
        />
      </Field>
      <TextField
        multiline
        label="Note (optional)"
        placeholder="What happened?"
        limit={LIMITS.reportNote.max}
        value={note}
        editable={!sending}
        error={noteProblem(note)}
        onChangeText={(typed) => changeDraft(draftId, { note: typed })}
      />
      <Text variant="caption">
        {message &&
          `Moderators get this message and the ${LIMITS.thread.reportedBefore} before it. `}
        Only moderators see who made a report. If anyone is in danger, call your local emergency
        number.
      </Text>
    </>
  );
}

function FormActions({ report: { failure, sending, cancel, submit } }: Props) {
  const styles = useStyles();
  const online = useOnline();
  return (
    <>
      <OfflineBanner message="What you wrote is kept. Submit it when you are back online." />
      {failure && online && <Notice tone="danger" message={failure} />}
      <View style={styles.buttons}>
        <Button label="Cancel" variant="tinted" disabled={sending} onPress={cancel} />
        <Button
          label="Submit"
          busy={sending}
          disabled={!online}
          onPress={submit}
          style={styles.main}
        />
      </View>
    </>
  );
}

function Sent({ report: { person } }: Props) {
  const styles = useStyles();
  const blocked = useBlocked(person.id);
  return (
    <>
      <Notice tone="success" message="Thank you. A moderator will look at it." />
      <Row
        leading={<Avatar person={person} />}
        title={person.displayName}
        subtitle={blocked ? 'Blocked' : 'Block them too?'}
        trailing={<BlockButton person={person} />}
        style={styles.target}
      />
    </>
  );
}

export function ReportSheet({ report }: Props) {
  const { activity, message, open, sent, close } = report;
  const question = activity ? 'Report activity' : message ? 'Report message' : 'Report person';
  return (
    <Sheet
      open={open}
      onClose={close}
      title={sent ? 'Report sent' : question}
      footer={sent ? <Button label="Done" onPress={close} /> : <FormActions report={report} />}
    >
      {sent ? <Sent report={report} /> : <Form report={report} />}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { padding: space.lg, borderRadius: radii.card, backgroundColor: colors.page },
  buttons: { flexDirection: 'row', gap: space.md },
  main: { flex: 1 },
}));
