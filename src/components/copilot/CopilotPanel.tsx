import type { ReactNode } from 'react';

import { ExchangeView } from './ExchangeView';
import { PromptComposer } from './PromptComposer';
import { SUGGESTED_QUESTIONS } from '../../domain/copilot/suggestedQuestions';
import { useConversation } from '../../hooks/copilot/useConversation';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import type { CopilotContext } from '../../types/copilot';
import { Chip, ChipBar } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { ListCard, ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

const OFFLINE_TITLE = 'Copilot needs a connection';
const FIELD_LABELS = { asset: 'Ask about this asset', work_order: 'Ask about this work order' };

type Props = CopilotContext & { recordName: string };

export function CopilotPanel({ recordName, ...context }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { exchanges, isPending, askQuestion } = useConversation(context);
  const canAsk = isOnline && !isPending;
  const hasStarted = exchanges.length > 0;
  const suggestions = SUGGESTED_QUESTIONS[context.contextType].filter(
    ({ prompt }) => !exchanges.some((exchange) => exchange.prompt === prompt),
  );

  const footer = (
    <>
      {!isOnline && hasStarted && <Notice tone="amber" icon="cloud-offline" message={OFFLINE_TITLE} />}
      <PromptComposer label={FIELD_LABELS[context.contextType]} canSend={canAsk} onSend={askQuestion} />
    </>
  );
  return (
    <Screen title="Copilot" subtitle={recordName} footer={footer} isNarrow>
      {!hasStarted && !isOnline && (
        <EmptyState
          icon="cloud-offline"
          tone="amber"
          title={OFFLINE_TITLE}
          message="You can still read the asset’s history, instructions and safety protocols offline."
        />
      )}
      {!hasStarted && isOnline && (
        <>
          <EmptyState
            icon="sparkles"
            tone="violet"
            title="Ask your plant’s records"
            message="Describe the fault in your own words. Answers quote past repairs, instructions and manuals."
          />
          <ListCard>
            {suggestions.map(({ prompt, icon }) => (
              <ListRow
                key={prompt}
                title={prompt}
                icon={icon}
                tone="violet"
                onPress={() => askQuestion(prompt)}
              />
            ))}
          </ListCard>
        </>
      )}
      {exchanges.map((exchange, index) => (
        <ExchangeView
          key={index}
          exchange={exchange}
          canRetry={canAsk}
          onRetry={() => askQuestion(exchange.prompt, index)}
        />
      ))}
      {hasStarted && canAsk && suggestions.length > 0 && (
        <ChipBar>
          {suggestions.map(({ prompt }) => (
            <Chip key={prompt} label={prompt} onPress={() => askQuestion(prompt)} />
          ))}
        </ChipBar>
      )}
    </Screen>
  );
}
