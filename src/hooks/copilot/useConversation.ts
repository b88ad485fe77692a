import { useEffect, useRef, useState } from 'react';

import { useSyncClient } from '../../context/services';
import { requestAnswer } from '../../services/copilotRequests';
import { describeError } from '../../services/describeError';
import type { CopilotContext, CopilotRequest } from '../../types/copilot';

const MAX_EARLIER_PROMPT_COUNT = 5;

export type Exchange = { prompt: string } & (
  | { status: 'pending' }
  | { status: 'done'; request: CopilotRequest }
  | { status: 'error'; errorMessage: string }
);

type Conversation = {
  exchanges: Exchange[];
  isPending: boolean;
  /** Appends an exchange, or replaces the one at `index` to retry it. */
  askQuestion(prompt: string, index?: number): Promise<void>;
};

export function useConversation(context: CopilotContext): Conversation {
  const { api } = useSyncClient();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  function setExchange(index: number, exchange: Exchange): void {
    setExchanges((current) => [...current.slice(0, index), exchange, ...current.slice(index + 1)]);
  }

  async function askQuestion(prompt: string, index = exchanges.length): Promise<void> {
    if (activeController.current) return;
    activeController.current = new AbortController();
    setExchange(index, { prompt, status: 'pending' });
    const earlierPrompts = exchanges
      .slice(0, index)
      .slice(-MAX_EARLIER_PROMPT_COUNT)
      .map((exchange) => exchange.prompt);
    try {
      const request = await requestAnswer(
        api,
        { ...context, prompt, earlierPrompts },
        activeController.current.signal,
      );
      setExchange(index, { prompt, status: 'done', request });
    } catch (error) {
      setExchange(index, { prompt, status: 'error', errorMessage: describeError(error) });
    } finally {
      activeController.current = null;
    }
  }

  return { exchanges, isPending: exchanges.some(({ status }) => status === 'pending'), askQuestion };
}
