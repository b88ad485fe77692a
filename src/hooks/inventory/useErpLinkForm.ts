import { useRef, useState } from 'react';

import { useSyncClient } from '../../context/services';
import {
  buildConnectionRequest,
  buildErpLinkValues,
  createErpLinkSchema,
  suggestWarehouseSites,
  type ErpLink,
  type ErpLinkValues,
} from '../../domain/inventory/erpLink';
import { ERP_REQUEST_TIMEOUT_MS, syncErpLink } from '../../services/erp';
import type { Schemas } from '../../types/api';
import { isEmptyObject } from '../../utils/objects';
import { useAccessibleSites } from '../organisation/useOrganisation';
import { useOnlineWrite } from '../sync/useOnlineWrite';
import { useAction } from '../useAction';
import { useForm, type Form } from '../useForm';

type ErpTestResult = Schemas['ErpTestResult'];

type ErpLinkForm = {
  form: Form<ErpLinkValues>;
  /** The result of the last test, while the form still holds the tested connection. */
  testResult: ErpTestResult | undefined;
  isTesting: boolean;
  testConnection(): Promise<void>;
};

function getConnectionKey(values: ErpLinkValues): string {
  return JSON.stringify(buildConnectionRequest(values));
}

export function useErpLinkForm(link: ErpLink | null, onSaved: () => void): ErpLinkForm {
  const { api } = useSyncClient();
  const runOnlineWrite = useOnlineWrite();
  const sites = useAccessibleSites();
  const [lastTest, setLastTest] = useState<{ connectionKey: string; result: ErpTestResult }>();
  // Both buttons submit the form, so that they share its validation and error display.
  const isTestSubmission = useRef(false);

  const form: Form<ErpLinkValues> = useForm({
    initialValues: buildErpLinkValues(link),
    schema: createErpLinkSchema(link),
    errorFields: { erp_secret_required: 'secret', erp_endpoint_refused: 'endpoint' },
    onSubmit: (values) => (isTestSubmission.current ? runTest(values) : saveLink(values)),
  });

  async function runTest(values: ErpLinkValues): Promise<void> {
    setLastTest(undefined);
    const body = buildConnectionRequest(values);
    const result = await api.sendRequest('post', '/erp-link/test', { body, timeout: ERP_REQUEST_TIMEOUT_MS });
    setLastTest({ connectionKey: getConnectionKey(values), result });
    if (isEmptyObject(values.warehouseSites)) {
      form.bindField('warehouseSites').onChange(suggestWarehouseSites(result.warehouses, sites));
    }
  }

  async function saveLink(values: ErpLinkValues): Promise<void> {
    const body = { ...buildConnectionRequest(values), warehouseSites: values.warehouseSites };
    await api.sendRequest('put', '/erp-link', { body });
    await runOnlineWrite(syncErpLink);
    onSaved();
  }

  const connectionTest = useAction(async () => {
    isTestSubmission.current = true;
    await form.submitForm();
    isTestSubmission.current = false;
  });

  return {
    form: { ...form, isSubmitting: form.isSubmitting && !connectionTest.isRunning },
    testResult: lastTest?.connectionKey === getConnectionKey(form.values) ? lastTest.result : undefined,
    isTesting: connectionTest.isRunning,
    testConnection: connectionTest.runAction,
  };
}
