import { useState, type ReactNode } from 'react';

import { EditLimitSheet } from '../../components/editLimits/EditLimitSheet';
import { OrganisationDataCard } from '../../components/exports/OrganisationDataCard';
import { OrganisationSheet } from '../../components/organisation/OrganisationSheet';
import { ServerStatusNotices } from '../../components/organisation/ServerStatusNotices';
import { SiteList } from '../../components/organisation/SiteList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { ListCard, ListRow } from '../../components/ui/ListRow';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { useOrganisation } from '../../hooks/organisation/useOrganisation';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import type { ScreenPropsOf } from '../../types/navigation';
import { formatMoney } from '../../utils/numbers';
import { formatCount } from '../../utils/text';

export function OrganisationSettingsScreen({ navigation }: ScreenPropsOf<'OrganisationSettings'>): ReactNode {
  const organisation = useOrganisation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'details' | 'editLimit' | null>(null);
  if (!organisation) return <MissingRecordScreen title="Organisation" isLoading />;

  const { name, currency, hourlyRate, dailyEditLimit } = organisation;
  const rateLabel = hourlyRate === null ? 'no labour rate' : `${formatMoney(hourlyRate, currency)} an hour`;
  const closeSheet = (): void => setOpenSheet(null);
  const dataSection = (
    <>
      <SectionHeading title="Data" />
      <ListCard>
        <ListRow
          icon="link"
          tone="orange"
          title="ERP link"
          subtitle="Show stock from your ERP system"
          onPress={() => navigation.navigate('ErpLink')}
        />
        <ListRow
          icon="document-text"
          tone="violet"
          title="Import a spreadsheet"
          subtitle="Assets, parts, work or schedules"
          onPress={() => navigation.navigate('Import')}
        />
      </ListCard>
      <OrganisationDataCard />
    </>
  );
  return (
    <Screen title="Organisation" subtitle={name}>
      <SyncBanner />
      {isOnline && <ServerStatusNotices />}
      <SplitColumns side={dataSection}>
        <SectionHeading title="General" />
        <ListCard>
          <ListRow
            icon="business"
            tone="blue"
            title="Name"
            subtitle={name}
            onPress={() => setOpenSheet('details')}
          />
          <ListRow
            icon="cash"
            tone="amber"
            title="Currency and labour rate"
            subtitle={`${currency} · ${rateLabel}`}
            onPress={() => setOpenSheet('details')}
          />
          <ListRow
            icon="hand-left"
            tone="red"
            title="Daily edit limit"
            subtitle={`${formatCount(dailyEditLimit, 'edit')} per technician`}
            onPress={() => setOpenSheet('editLimit')}
          />
        </ListCard>
        <SectionHeading title="Sites" />
        <SiteList />
      </SplitColumns>
      {openSheet === 'details' && <OrganisationSheet organisation={organisation} onClose={closeSheet} />}
      {openSheet === 'editLimit' && <EditLimitSheet onClose={closeSheet} />}
    </Screen>
  );
}
