// What can be done with one message: see its author, report it, or delete it.
import { beginningOf, LIMITS, type Message } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useWrite } from '@/api/useWrite';
import { Avatar, confirm, Row, Sheet } from '@/components';
import { Prose } from '@/components/Prose';
import { deleteMessage } from '@/data/messages';
import { useMe } from '@/store/session';
import type { ThreadController } from './useThread';

interface Props {
  thread: ThreadController;
  message: Message;
  open: boolean;
  onClose: () => void;
  onReport: () => void;
}

export function MessageMenu({ thread: { id, activity }, message, open, onClose, onReport }: Props) {
  const navigation = useNavigation();
  const myId = useMe()?.id;
  const deletion = useWrite(deleteMessage);
  const { author, text } = message;
  const choose = (action: () => unknown) => () => {
    onClose();
    action();
  };

  async function askToDelete() {
    const agreed = await confirm({
      title: 'Delete this message?',
      message: `“${beginningOf(text, LIMITS.quoted)}” goes for everyone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) deletion.run({ id, messageId: message.id });
  }

  return (
    <Sheet open={open} onClose={onClose} title="This message">
      <Prose>{text}</Prose>
      {author.id !== myId && (
        <>
          <Row
            leading={<Avatar person={author} size={36} />}
            title={author.displayName}
            subtitle="See their profile."
            onPress={choose(() => navigation.navigate('User', { id: author.id }))}
          />
          <Row
            icon="flag"
            title="Report message"
            subtitle="Tell the moderators what is wrong."
            onPress={choose(onReport)}
          />
        </>
      )}
      {[author.id, activity?.hostId].includes(myId) && (
        <Row danger icon="trash" title="Delete message" onPress={choose(askToDelete)} />
      )}
    </Sheet>
  );
}
