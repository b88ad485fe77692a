import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AssetActions } from '../../components/assetDetail/AssetActions';
import { AssetMenu } from '../../components/assetDetail/AssetMenu';
import { DocumentsSection } from '../../components/assetDetail/DocumentsSection';
import { HealthSection } from '../../components/assetDetail/HealthSection';
import { HistorySection } from '../../components/assetDetail/HistorySection';
import { OverviewSection } from '../../components/assetDetail/OverviewSection';
import { InstructionsSection, SafetySection } from '../../components/assetDetail/TextSections';
import { CopilotButton } from '../../components/copilot/CopilotButton';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { useRevealRef } from '../../components/ui/RevealScrollView';
import { Screen } from '../../components/ui/Screen';
import { UnderlineTabs, type Tab } from '../../components/ui/Tabs';
import { useTheme } from '../../context/theme';
import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords, useRecord } from '../../hooks/records/useRecords';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';
import type { Asset } from '../../types/api';
import type { ScreenPropsOf } from '../../types/navigation';
import type { AssetSection } from '../../types/routes/assetRoutes';

type Section = Tab<AssetSection> & { component: ComponentType<{ asset: Asset }> };

// In a narrower window, the actions would leave the header no room for the asset's name.
const MIN_HEADER_ACTIONS_WIDTH = 1400;

const OVERVIEW: Section = { value: 'overview', label: 'Overview', component: OverviewSection };
const SECTIONS: Section[] = [
  OVERVIEW,
  { value: 'health', label: 'Health', component: HealthSection },
  { value: 'history', label: 'History', component: HistorySection },
  { value: 'instructions', label: 'Instructions', component: InstructionsSection },
  { value: 'safety', label: 'Safety', component: SafetySection },
  { value: 'documents', label: 'Documents', component: DocumentsSection },
];

export function AssetDetailScreen({ navigation, route }: ScreenPropsOf<'AssetDetail'>): ReactNode {
  const { colors } = useTheme();
  const { isPhone } = useBreakpoint();
  const areActionsInHeader = useWindowDimensions().width >= MIN_HEADER_ACTIONS_WIDTH;
  const member = useCurrentMember();
  const isLoading = !useHasLoadedRecords();
  const asset = useRecord('assets', route.params.id);
  const site = useRecord('sites', asset?.siteId);
  if (!asset) return <MissingRecordScreen title="Asset" isLoading={isLoading} />;

  const section = SECTIONS.find(({ value }) => value === route.params.section) ?? OVERVIEW;
  const isList = section.value === 'history';
  return (
    <Screen
      isTopLevel
      title={asset.name}
      subtitle={[asset.code, site?.name].filter(Boolean).join(' · ')}
      headerActions={
        <>
          <CopilotButton contextType="asset" contextId={asset.id} />
          {areActionsInHeader && <AssetActions asset={asset} />}
          {isManager(member) ? <AssetMenu asset={asset} /> : isPhone && <View style={styles.headerGutter} />}
        </>
      }
      toolbar={
        <View style={{ backgroundColor: colors.surface }}>
          <UnderlineTabs
            tabs={SECTIONS}
            inset={isPhone ? spacing.xs : spacing.md}
            value={section.value}
            onChange={(value) => navigation.setParams({ section: value })}
          />
        </View>
      }
      isScrollable={!isList}
      footer={!areActionsInHeader && <AssetActions asset={asset} />}
    >
      <SectionContent key={section.value} isList={isList}>
        <section.component asset={asset} />
      </SectionContent>
    </Screen>
  );
}

/** Scrolls to its top on mount, because the sections share one scroll view. */
function SectionContent({ isList, children }: { isList: boolean; children: ReactNode }): ReactNode {
  const ref = useRevealRef(1);
  return (
    <View
      ref={ref}
      role="tabpanel"
      tabIndex={0}
      collapsable={false}
      style={isList ? styles.list : styles.section}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: spacing.md },
  // A list scrolls, and renders only its visible rows, when its height is bounded.
  list: { flex: 1 },
  headerGutter: { width: spacing.md },
});
