import { synonymGroup } from '@grocer/core/search/api';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ConfirmButton } from '../../ui/Confirm';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { useSetSynonyms } from './queries';

interface SynonymSheetProps {
  groups: string[][];
  /** An element of `groups` to edit, or the initial phrases of a new group. */
  group: string[];
  onClose: () => void;
}

const formSchema = z.object({
  phrases: z
    .string()
    .transform((list) => list.split(',').filter((phrase) => phrase.trim() !== ''))
    .pipe(synonymGroup),
});

export function SynonymSheet({ groups, group, onClose }: SynonymSheetProps): ReactElement {
  const setSynonyms = useSetSynonyms();
  const otherGroups = groups.filter((other) => other.join() !== group.join());
  const isExisting = otherGroups.length < groups.length;
  const form = useForm({
    schema: formSchema,
    defaults: { phrases: group.map((phrase) => `${phrase}, `).join('') },
    onSubmit: ({ phrases }) => setSynonyms({ groups: [phrases, ...otherGroups] }).then(onClose),
  });

  return (
    <FormSheet
      title={isExisting ? 'Edit synonym' : 'Add a synonym'}
      form={form}
      submit={{ label: 'Save' }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="phrases"
        label="Names for the same thing"
        hint="Put commas between them, like: aubergine, eggplant"
        autoFocus
      />
      {isExisting && (
        <ConfirmButton
          label="Delete synonym"
          question="Delete this synonym?"
          consequence="A search for one of these names will no longer find the others."
          onPress={() => setSynonyms({ groups: otherGroups }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
