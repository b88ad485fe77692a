import type { ReactNode } from 'react';

import { ErpLinkLoader } from '../../components/erp/ErpLinkLoader';
import { ErpLinkOverview } from '../../components/erp/ErpLinkOverview';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import type { ErpLink } from '../../domain/inventory/erpLink';
import type { ScreenPropsOf } from '../../types/navigation';

export function ErpLinkScreen({ navigation }: ScreenPropsOf<'ErpLink'>): ReactNode {
  function renderLink(link: ErpLink | null): ReactNode {
    if (link) return <ErpLinkOverview link={link} />;
    return (
      <Screen isNarrow title="ERP link">
        <EmptyState
          icon="server"
          title="No ERP linked"
          message="See the quantities in SAP, ERPNext, Odoo or another system beside your own stock."
          action={{
            label: 'Link your ERP',
            icon: 'link',
            onPress: () => navigation.navigate('ErpLinkEditor'),
          }}
        />
      </Screen>
    );
  }

  return <ErpLinkLoader isLive renderLink={renderLink} />;
}
