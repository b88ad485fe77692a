import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { MenuHeader } from '../../components/menu/MenuHeader';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { AppText } from '../../components/ui/AppText';
import { PressableCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { useOpenDestination } from '../../hooks/navigation/useDestinations';
import { useMenuTiles, type MenuTile } from '../../hooks/navigation/useMenuTiles';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function MoreScreen(): ReactNode {
  const isSingleColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  const { isDesktop } = useBreakpoint();
  const tiles = useMenuTiles();
  const openDestination = useOpenDestination();

  function renderTile({ routeName, label, summary, icon, tone }: MenuTile): ReactNode {
    return (
      <PressableCard
        key={routeName}
        label={`${label}, ${summary}`}
        onPress={() => openDestination(routeName)}
        style={[styles.tile, isDesktop && styles.desktopTile, isSingleColumn && styles.fullWidthTile]}
      >
        <IconTile icon={icon} tone={tone} isRound />
        <Column>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </Column>
      </PressableCard>
    );
  }

  return (
    <Column grow>
      <MenuHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <SyncBanner />
        <Row gap="md" align="stretch" wrap>
          {tiles.map(renderTile)}
        </Row>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: 2 * spacing.xl },
  tile: { flexGrow: 1, flexBasis: '40%', paddingRight: spacing.sm },
  desktopTile: { flexBasis: '20%' },
  fullWidthTile: { flexBasis: '100%' },
});
