import { useRef, type ReactNode } from 'react';
import { Platform, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { object } from 'yup';

import { useToast } from '../../context/toast';
import { longTextSchema } from '../../domain/validation';
import {
  insertMention,
  isTypingMention,
  listMentionedMembers,
  listMentionSuggestions,
} from '../../domain/workOrders/mentions';
import { useCurrentMember, useSiteMembers } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import type { Member, WorkOrder } from '../../types/api';
import { Chip, ChipBar } from '../ui/Chip';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

const MAX_SUGGESTION_COUNT = 12;

const schema = object({ text: longTextSchema.trim().required('Write a comment') });

export function CommentSheet({ workOrder, onClose }: { workOrder: WorkOrder; onClose(): void }): ReactNode {
  const { userId } = useCurrentMember();
  const otherMembers = useSiteMembers(workOrder.siteId).filter(({ id }) => id !== userId);
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const inputRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { text: '' },
    schema,
    async onSubmit({ text }) {
      const mentionedIds = listMentionedMembers(text, otherMembers).map(({ id }) => id);
      await saveMutations({
        type: 'comment.add',
        payload: { workOrderId: workOrder.id, text: text.trim(), mentionedIds },
      });
      showToast('Comment added');
      onClose();
    },
  });
  const suggestions = listMentionSuggestions(form.values.text, otherMembers).slice(0, MAX_SUGGESTION_COUNT);

  function mentionMember(member: Member): void {
    form.setValues({ text: insertMention(form.values.text, member) });
    inputRef.current?.focus();
  }

  /** On desktop, Enter completes the mention being typed or else sends. Shift+Enter starts a new line. */
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: { key: string; shiftKey?: boolean; isComposing?: boolean } =
      event.nativeEvent;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (isTypingMention(form.values.text) && suggestions[0]) mentionMember(suggestions[0]);
    else void form.submitForm();
  }

  return (
    <FormSheet title="Add a comment" form={form} submitLabel="Send" submitIcon="send" onClose={onClose}>
      <TextField
        ref={inputRef}
        multiline
        autoFocus
        label="Your comment"
        hint="Type @ to mention someone. They get an alert."
        onKeyPress={handleKeyPress}
        {...form.bindField('text')}
      />
      {suggestions.length > 0 && (
        <ChipBar>
          {suggestions.map((member) => (
            <Chip
              key={member.id}
              label={`@${member.displayName}`}
              accessibilityLabel={`Mention ${member.displayName}`}
              onPress={() => mentionMember(member)}
            />
          ))}
        </ChipBar>
      )}
    </FormSheet>
  );
}
