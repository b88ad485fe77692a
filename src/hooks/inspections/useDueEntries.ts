import { useDeferredValue, useMemo } from 'react';

import { useInspectionDrafts } from './useInspectionDrafts';
import { buildDraftTarget, type DueEntry, type DueTarget } from '../../domain/inspections/dueList';
import { getDraftKey, getDraftSubjectName } from '../../domain/inspections/runDraft';
import { useRecordMap, useRecords } from '../records/useRecords';

/** Returns everything that the member can inspect or has begun to, in no particular order. */
export function useDueEntries(): DueEntry[] {
  const targets = useRecords('inspectionTargets');
  const templates = useRecordMap('inspectionTemplates');
  const assets = useRecordMap('assets');
  const sites = useRecordMap('sites');
  const { draftsByKey } = useInspectionDrafts();
  // Every keystroke of a run changes the drafts, and must not wait for a long list to be rebuilt.
  const deferredDrafts = useDeferredValue(draftsByKey);
  return useMemo(() => {
    const targetsByKey = new Map<string, DueTarget>();
    for (const [key, draft] of Object.entries(deferredDrafts))
      if (draft) targetsByKey.set(key, buildDraftTarget(key));
    for (const target of targets) targetsByKey.set(getDraftKey(target.templateId, target.assetId), target);

    return [...targetsByKey].flatMap(([key, target]) => {
      const template = templates.get(target.templateId);
      const site = sites.get(template?.siteId ?? '');
      const asset = assets.get(target.assetId ?? '');
      const subject = target.assetId === null ? site : asset;
      const draft = deferredDrafts[key];
      if (!template || !site || !(subject || draft)) return [];
      const subjectName = subject?.name ?? getDraftSubjectName(draft);
      return [{ target, template, asset, draft, subjectName, timezone: site.timezone }];
    });
  }, [targets, templates, assets, sites, deferredDrafts]);
}
