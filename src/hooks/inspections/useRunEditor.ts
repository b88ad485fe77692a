import { useState, useRef } from 'react';

import { useSyncClient } from '../../context/services';
import { useToast } from '../../context/toast';
import {
  buildRunMutations,
  createRunDraft,
  getDraftAnswer,
  getDraftKey,
  MAX_PHOTOS_PER_ITEM,
  setDraftAnswer,
  type DraftAnswer,
  type RunDraft,
} from '../../domain/inspections/runDraft';
import type { InspectionItem, InspectionTemplate } from '../../domain/inspections/types';
import { describeError } from '../../services/describeError';
import { getInspectionDrafts } from '../../store/inspectionDrafts';
import type { MediaFile } from '../../types/media';
import { generateId } from '../../utils/ids';
import { useSaveWithFiles } from '../media/useSaveWithFiles';
import { useRecord } from '../records/useRecords';

export type RunEditor = {
  template: InspectionTemplate;
  draft: RunDraft;
  /** Equal to the number of items on the review step. */
  stepIndex: number;
  openStep(stepIndex: number): void;
  changeAnswer(item: InspectionItem, changes: Partial<DraftAnswer>): void;
  addPhotos(item: InspectionItem, files: MediaFile[]): Promise<void>;
  removePhoto(item: InspectionItem, photoId: string): Promise<void>;
  submitRun(): Promise<void>;
  discardRun(): Promise<void>;
};

/** Edits a run, and stores it on the device after every change. */
export function useRunEditor(
  template: InspectionTemplate,
  assetId: string | null,
  subjectName: string,
  storedDraft: RunDraft | undefined,
): RunEditor {
  const client = useSyncClient();
  const showToast = useToast();
  const saveWithFiles = useSaveWithFiles();
  const [draft, setDraft] = useState(() => storedDraft ?? createRunDraft(template, subjectName));
  // Storing a photo takes long enough for the user to change the draft meanwhile.
  const latestDraftRef = useRef(draft);
  const isSubmitted = useRecord('inspectionRuns', draft.runId) !== undefined;
  const drafts = getInspectionDrafts(client.memberStorage);
  const draftKey = getDraftKey(template.id, assetId);

  function saveDraft(changedDraft: RunDraft): void {
    // A draft that another window has submitted continues as a new run.
    const nextDraft = isSubmitted ? { ...changedDraft, runId: generateId() } : changedDraft;
    latestDraftRef.current = nextDraft;
    setDraft(nextDraft);
    drafts.saveDraft(draftKey, nextDraft).catch((error: unknown) => showToast(describeError(error), 'error'));
  }

  function changeAnswer(item: InspectionItem, changes: Partial<DraftAnswer>): void {
    saveDraft(setDraftAnswer(latestDraftRef.current, item, changes));
  }

  function listPhotoIds(item: InspectionItem): string[] {
    return getDraftAnswer(latestDraftRef.current, item).photoIds;
  }

  return {
    template,
    draft,
    stepIndex: Math.min(draft.stepIndex, template.items.length),
    openStep: (stepIndex) => saveDraft({ ...latestDraftRef.current, stepIndex }),
    changeAnswer,
    async addPhotos(item, pickedFiles) {
      const files = pickedFiles.slice(0, MAX_PHOTOS_PER_ITEM - listPhotoIds(item).length);
      if (files.length < pickedFiles.length)
        showToast(`An item holds at most ${MAX_PHOTOS_PER_ITEM} photos`, 'error');
      await saveWithFiles(
        files.map((file) => ({ file, description: `Photo for ${template.name}`, recordId: draft.runId })),
      );
      changeAnswer(item, { photoIds: [...listPhotoIds(item), ...files.map(({ id }) => id)] });
    },
    async removePhoto(item, photoId) {
      changeAnswer(item, { photoIds: listPhotoIds(item).filter((id) => id !== photoId) });
      await client.uploads.removeEntries([photoId]);
    },
    async submitRun() {
      // The run is already queued if an earlier attempt stopped before it removed the draft.
      if (!isSubmitted) await client.saveMutations(buildRunMutations(draft, template, assetId));
      await drafts.removeDraft(draftKey);
    },
    async discardRun() {
      await drafts.removeDraft(draftKey);
      await client.uploads.removeEntries(
        Object.values(draft.answersByItemId).flatMap(({ photoIds }) => photoIds),
      );
    },
  };
}
