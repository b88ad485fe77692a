import type { ReactNode } from 'react';

import { ErpLinkForm } from '../../components/erp/ErpLinkForm';
import { ErpLinkLoader } from '../../components/erp/ErpLinkLoader';
import type { ScreenPropsOf } from '../../types/navigation';

export function ErpLinkEditorScreen({ navigation }: ScreenPropsOf<'ErpLinkEditor'>): ReactNode {
  return (
    <ErpLinkLoader
      renderLink={(link) => <ErpLinkForm link={link} onSaved={() => navigation.popTo('ErpLink')} />}
    />
  );
}
