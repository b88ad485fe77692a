import type { Schemas } from './api';

export type CopilotRequest = Schemas['CopilotRequestResponse'];
export type CopilotQuestion = Schemas['CreateCopilotRequest'];
export type CopilotContext = Pick<CopilotQuestion, 'contextType' | 'contextId'>;
export type Source = Schemas['Source'];
export type SuggestedAction = CopilotRequest['actions'][number];
export type Insight = Schemas['Insight'];
