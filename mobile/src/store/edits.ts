// Changes that have not been saved yet, kept on the device by the id of what they change. Only the
// fields that the person touched are kept, so that the others follow the server.
import { hashKey } from '@tanstack/react-query';
import { createAccountStore } from './accountStorage';

/** The fields of `fields` that are not the same in `other`. */
export const differing = <Fields extends object>(fields: Partial<Fields>, other: Partial<Fields>) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => hashKey([{ value }]) !== hashKey([{ value: other[name as keyof Fields] }]),
    ),
  ) as Partial<Fields>;

export const isEmpty = (edit: object) => Object.keys(edit).length === 0;

export function createEdits<Fields extends object>(name: string) {
  type Edit = Partial<Fields>;
  const untouched: Edit = {};
  const useStore = createAccountStore<{ drafts: Record<string, Edit | undefined> }>(name, () => ({
    drafts: {},
  }));

  const editOf = (id: string) => useStore.getState().drafts[id] ?? untouched;
  const setEdit = (id: string, edit: Edit) =>
    void useStore.setState(({ drafts }) => ({
      drafts: { ...drafts, [id]: isEmpty(edit) ? undefined : edit },
    }));

  return {
    useEdit: (id: string) => useStore(({ drafts }) => drafts[id]) ?? untouched,
    editOf,
    setEdit,
    changeEdit: (id: string, change: Edit) => setEdit(id, { ...editOf(id), ...change }),
  };
}
