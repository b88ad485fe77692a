import type { MutationInput } from '../../types/api';
import { generateId } from '../../utils/ids';
import { formatCount, truncateText } from '../../utils/text';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../validation';
import { formatAnswer } from './presentation';
import type { Finding } from './types';

function describeFailure(failure: Finding): string {
  const { item, result } = failure;
  return `${item.label}: ${formatAnswer(failure)}\n${result.comment}`;
}

/** Builds the mutation that creates one work order with the comments and photos of `failures`. */
export function buildFollowUpMutation(
  runId: string,
  templateName: string,
  failures: Finding[],
): MutationInput {
  const [firstFailure] = failures;
  const title =
    firstFailure && failures.length === 1
      ? `Failed check: ${firstFailure.item.label}`
      : `${formatCount(failures.length, 'failed check')}: ${templateName}`;
  return {
    type: 'inspection_run.create_follow_up',
    payload: {
      id: runId,
      workOrderId: generateId(),
      title: truncateText(title, MAX_NAME_LENGTH),
      description: truncateText(failures.map(describeFailure).join('\n\n'), MAX_TEXT_LENGTH),
      photoIds: failures.flatMap(({ result }) => result.photoIds),
    },
  };
}
