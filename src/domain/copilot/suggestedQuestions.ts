import type { IconName } from '../../theme/appearance';
import type { CopilotContext } from '../../types/copilot';

type SuggestedQuestion = { prompt: string; icon: IconName };

const SAFETY_QUESTION: SuggestedQuestion = { prompt: 'What are the safety steps?', icon: 'shield-checkmark' };
const PARTS_QUESTION: SuggestedQuestion = { prompt: 'Which parts, and are they in stock?', icon: 'cube' };

export const SUGGESTED_QUESTIONS: Record<CopilotContext['contextType'], SuggestedQuestion[]> = {
  asset: [
    { prompt: 'How healthy is it?', icon: 'pulse' },
    { prompt: 'When was it last serviced?', icon: 'calendar' },
    SAFETY_QUESTION,
    PARTS_QUESTION,
  ],
  work_order: [
    { prompt: 'Has this happened before?', icon: 'time' },
    { prompt: 'How do I do it?', icon: 'construct' },
    SAFETY_QUESTION,
    PARTS_QUESTION,
  ],
};
