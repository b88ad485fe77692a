import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignatureImage } from './SignatureImage';
import { ACTIVITY_APPEARANCES, listActivityDetails } from '../../domain/workOrders/activityDescriptions';
import { getGroupLabel, type ActivityGroup } from '../../domain/workOrders/activityGroups';
import { splitAtMentions } from '../../domain/workOrders/mentions';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useIsMutationPending } from '../../hooks/sync/useQueue';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';

type Props = { group: ActivityGroup; siteId: string; byline: string };

export function ActivityRow({ group, siteId, byline }: Props): ReactNode {
  const { id, kind, userId, details } = group.latestEntry;
  const getName = useNameLookup();
  const isPending = useIsMutationPending(id);
  const isComment = kind === 'commented';
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {isComment && userId ? (
        <Avatar name={getName(userId)} />
      ) : (
        <IconTile {...ACTIVITY_APPEARANCES[kind]} size={32} />
      )}
      <Column grow>
        {isComment ? (
          <CommentText text={details.text ?? ''} mentionedNames={(details.mentionedIds ?? []).map(getName)} />
        ) : (
          <EventText group={group} siteId={siteId} />
        )}
        <AppText variant="caption" color="textSecondary">
          {isPending ? `${byline} · Not sent yet` : byline}
        </AppText>
      </Column>
    </Row>
  );
}

function CommentText({ text, mentionedNames }: { text: string; mentionedNames: string[] }): ReactNode {
  return (
    <AppText variant="label" selectable>
      {splitAtMentions(text, mentionedNames).map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <AppText key={index} variant="label" color="primary">
            {segment}
          </AppText>
        ),
      )}
    </AppText>
  );
}

function EventText({ group, siteId }: Omit<Props, 'byline'>): ReactNode {
  const lookups = { timezone: useSiteTimezone(siteId), getName: useNameLookup() };
  const lines = group.entries.flatMap((entry) => listActivityDetails(entry, lookups));
  const svgPath = group.latestEntry.details.signature?.svgPath;
  return (
    <>
      <AppText variant="label">{getGroupLabel(group)}</AppText>
      {lines.map((line, index) => (
        <AppText key={index} variant="small" selectable>
          {line}
        </AppText>
      ))}
      {svgPath ? (
        <View style={styles.signature}>
          <SignatureImage svgPath={svgPath} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md }, signature: { maxWidth: 160 } });
