import { useCallback, useEffect, type ReactNode } from 'react';

import { useSyncClient } from '../../context/services';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { MINUTE_MS } from '../../utils/duration';
import { formatCount } from '../../utils/text';
import { Notice } from '../ui/Notice';

/** Warns an admin when the worker has stopped or mail is not being delivered. */
export function ServerStatusNotices(): ReactNode {
  const { api } = useSyncClient();
  const {
    value: status,
    errorMessage,
    reloadValue,
  } = useAsyncValue(useCallback(() => api.sendRequest('get', '/organisation/server-status'), [api]));
  useEffect(() => {
    const timer = setInterval(reloadValue, MINUTE_MS);
    return () => clearInterval(timer);
  }, [reloadValue]);

  if (errorMessage)
    return (
      <Notice
        tone="grey"
        icon="refresh"
        title="Could not check the server."
        message={errorMessage}
        onPress={reloadValue}
      />
    );
  if (!status) return null;
  return (
    <>
      {!status.isWorkerRunning && (
        <Notice
          tone="red"
          icon="alert-circle"
          title="The background worker has stopped."
          message="Scheduled work, due alerts and e-mail are waiting. Ask whoever runs your server to restart it."
        />
      )}
      {status.failedMailCount > 0 && (
        <Notice
          tone="amber"
          icon="mail"
          title={`${formatCount(status.failedMailCount, 'e-mail')} could not be sent.`}
          message={`Tappet keeps trying. Last error: ${status.lastMailError}`}
        />
      )}
      {!status.isMailConfigured && (
        <Notice
          tone="grey"
          icon="mail"
          title="E-mail is not set up on this server."
          message="Share invites by code, and create password reset codes under Team."
        />
      )}
    </>
  );
}
