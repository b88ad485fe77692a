import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSelectedRecordId } from '../../context/selectedRecord';
import {
  REQUEST_STATUS_APPEARANCES,
  suggestTitle,
  type WorkRequest,
} from '../../domain/workRequests/presentation';
import { radius } from '../../theme/tokens';
import { formatTimeAgo } from '../../utils/dates';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { Column, Row } from '../ui/Layout';

export function WorkRequestCard({ request, now }: { request: WorkRequest; now: number }): ReactNode {
  const navigation = useNavigation();
  const status = REQUEST_STATUS_APPEARANCES[request.status];
  const title = suggestTitle(request);
  const origin = `${request.location} · ${request.requesterName}`;
  return (
    <PressableCard
      label={[title, origin, status.label].join(', ')}
      isSelected={useSelectedRecordId() === request.id}
      onPress={() => navigation.navigate('WorkRequestDetail', { id: request.id })}
    >
      <Row gap="md" align="flex-start">
        <Column grow>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {origin}
          </AppText>
        </Column>
        {request.photoId !== null && (
          <MediaImage mediaId={request.photoId} label="Photo" style={styles.photo} />
        )}
      </Row>
      <Row gap="sm" justify="space-between">
        <Badge {...status} />
        <AppText variant="caption" color="textSecondary">
          {formatTimeAgo(request.createdAt, now)}
        </AppText>
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({ photo: { width: 52, height: 52, borderRadius: radius.control } });
