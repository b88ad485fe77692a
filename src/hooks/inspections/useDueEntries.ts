import { useDeferredValue, useMemo } from 'react';

import { useInspectionDrafts } from './useInspectionDrafts';
import type { DueEntry } from '../../domain/inspections/dueList';
import { getDraftKey } from '../../domain/inspections/runDraft';
import { useRecordMap, useRecords } from '../records/useRecords';

/** Returns everything that the member can inspect, in no particular order. */
export function useDueEntries(): DueEntry[] {
  const targets = useRecords('inspectionTargets');
  const templates = useRecordMap('inspectionTemplates');
  const assets = useRecordMap('assets');
  const sites = useRecordMap('sites');
  const { draftsByKey } = useInspectionDrafts();
  // Every keystroke of a run changes the drafts, and must not wait for a long list to be rebuilt.
  const deferredDrafts = useDeferredValue(draftsByKey);
  return useMemo(
    () =>
      targets.flatMap((target) => {
        const template = templates.get(target.templateId);
        const site = sites.get(target.siteId);
        const asset = assets.get(target.assetId ?? '');
        if (!template || !site || (target.assetId !== null && !asset)) return [];
        const draft = deferredDrafts[getDraftKey(template.id, target.assetId)];
        return [
          { target, template, asset, draft, subjectName: (asset ?? site).name, timezone: site.timezone },
        ];
      }),
    [targets, templates, assets, sites, deferredDrafts],
  );
}
