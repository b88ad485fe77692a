import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RunProgress } from './RunProgress';
import { useConfirmation } from '../../../context/confirmation';
import type { RunEditor } from '../../../hooks/inspections/useRunEditor';
import { useAction } from '../../../hooks/useAction';
import { isEmptyObject } from '../../../utils/objects';
import { Button, type ButtonProps } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';

type Props = { editor: RunEditor; subjectName: string; mainAction: ButtonProps; children: ReactNode };

/** The frame of each step of a run. Leaving it keeps the answers. */
export function StepScreen({ editor, subjectName, mainAction, children }: Props): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { template, draft, stepIndex } = editor;
  const stepLabel =
    stepIndex < template.items.length ? `step ${stepIndex + 1} of ${template.items.length}` : 'review';

  const discarding = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this inspection?',
      message: `Your answers and photos for ${subjectName} will be deleted.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await editor.discardRun();
    navigation.goBack();
  });

  return (
    <Screen
      isNarrow
      title={template.name}
      subtitle={`${subjectName} · ${stepLabel}`}
      headerActions={
        !isEmptyObject(draft.answersByItemId) && (
          <IconButton icon="trash-outline" label="Discard inspection" onPress={discarding.runAction} />
        )
      }
      footer={
        <Row gap="sm" align="stretch">
          {stepIndex > 0 && (
            <Column grow>
              <Button
                variant="secondary"
                label="Back"
                accessibilityLabel="Back to the previous item"
                onPress={() => editor.openStep(stepIndex - 1)}
              />
            </Column>
          )}
          <Column style={styles.mainAction}>
            <Button {...mainAction} />
          </Column>
        </Row>
      }
    >
      <RunProgress editor={editor} />
      {draft.templateVersion !== template.version && (
        <Notice
          tone="amber"
          icon="warning"
          message="This inspection was edited after you started. Check your answers before you submit."
        />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 2 } });
