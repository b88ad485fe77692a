import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PassFailField } from './PassFailField';
import { ReadingField } from './ReadingField';
import {
  findAnswerErrors,
  getDraftAnswer,
  getDraftFinding,
  MAX_PHOTOS_PER_ITEM,
  type DraftAnswer,
} from '../../../domain/inspections/runDraft';
import type { InspectionItem } from '../../../domain/inspections/types';
import { MAX_TEXT_LENGTH } from '../../../domain/validation';
import type { RunEditor } from '../../../hooks/inspections/useRunEditor';
import type { FieldBinding } from '../../../hooks/useForm';
import { spacing } from '../../../theme/tokens';
import { PhotoStrip } from '../../media/PhotoStrip';
import { Card } from '../../ui/Card';
import { FieldFrame } from '../../ui/fields/FieldFrame';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Layout';

type Props = {
  editor: RunEditor;
  item: InspectionItem;
  /** How often Next was refused. Errors are shown from the first time. */
  blockedAttemptCount: number;
  onAdvance(): void;
  onRequestNext(): void;
};

export function AnswerFields({
  editor,
  item,
  blockedAttemptCount,
  onAdvance,
  onRequestNext,
}: Props): ReactNode {
  const answer = getDraftAnswer(editor.draft, item);
  const finding = getDraftFinding(editor.draft, item);
  const { isFailed } = finding.result;
  const errors = blockedAttemptCount > 0 ? findAnswerErrors(editor.draft, item) : {};

  function bindField<Name extends keyof DraftAnswer>(
    name: Name,
    error?: string,
  ): FieldBinding<DraftAnswer[Name]> {
    return {
      value: answer[name],
      onChange: (value) => editor.changeAnswer(item, { [name]: value }),
      error,
      submitCount: blockedAttemptCount,
    };
  }

  return (
    <>
      {item.type === 'pass_fail' && (
        <PassFailField onAdvance={onAdvance} {...bindField('isPassed', errors.value)} />
      )}
      {item.type === 'number' && (
        <ReadingField finding={finding} onSubmit={onRequestNext} {...bindField('text', errors.value)} />
      )}
      {item.type === 'text' && (
        <TextField
          multiline
          label="Answer"
          autoFocus={answer.text === ''}
          maxLength={MAX_TEXT_LENGTH}
          {...bindField('text', errors.value)}
        />
      )}
      {(isFailed || answer.comment !== '') && (
        <TextField
          multiline
          label={isFailed ? 'What is wrong?' : 'Comment'}
          placeholder="Describe what you found"
          maxLength={MAX_TEXT_LENGTH}
          {...bindField('comment', errors.comment)}
        />
      )}
      {(isFailed || item.type === 'photo' || answer.photoIds.length > 0) && (
        <FieldFrame label="Photos" isLabelHidden error={item.type === 'photo' ? errors.value : undefined}>
          <PhotoStrip
            photos={answer.photoIds.map((id) => ({ id }))}
            onAdd={
              answer.photoIds.length < MAX_PHOTOS_PER_ITEM
                ? (files) => editor.addPhotos(item, files)
                : undefined
            }
            onDelete={(photoId) => editor.removePhoto(item, photoId)}
          />
        </FieldFrame>
      )}
      {isFailed && (
        <Card style={styles.followUp}>
          <Row gap="md">
            <IconTile icon="construct" tone="orange" size={36} />
            <Column grow>
              <SwitchField
                label="Create follow-up work order"
                hint="With your comment and photos"
                {...bindField('needsFollowUp')}
              />
            </Column>
          </Row>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ followUp: { padding: spacing.md } });
