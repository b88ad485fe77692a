import { InspectionListScreen } from '../../screens/inspections/InspectionListScreen';
import { InspectionRecordsScreen } from '../../screens/inspections/InspectionRecordsScreen';
import { InspectionRunDetailScreen } from '../../screens/inspections/InspectionRunDetailScreen';
import { InspectionRunScreen } from '../../screens/inspections/InspectionRunScreen';
import { InspectionTemplateEditorScreen } from '../../screens/inspections/InspectionTemplateEditorScreen';
import { InspectionTemplateListScreen } from '../../screens/inspections/InspectionTemplateListScreen';
import { NewInspectionTemplateScreen } from '../../screens/inspections/NewInspectionTemplateScreen';
import type { InspectionRoutes } from '../../types/routes/inspectionRoutes';
import type { ListPane, ScreenDefinitions } from '../screenDefinition';

const listPane: ListPane = {
  component: InspectionListScreen,
  prompt: {
    icon: 'shield-checkmark',
    title: 'No inspection open',
    message: 'An inspection’s questions or its record appear here.',
  },
};

export const inspectionScreens: ScreenDefinitions<InspectionRoutes> = {
  InspectionList: { component: InspectionListScreen, title: 'Inspections', path: 'inspections', listPane },
  InspectionRun: {
    component: InspectionRunScreen,
    title: 'Inspection',
    path: 'inspections/run/:templateId/:assetId?',
    listPane,
  },
  InspectionRecords: {
    component: InspectionRecordsScreen,
    title: 'Inspection records',
    path: 'inspections/records',
    listPane,
  },
  InspectionRunDetail: {
    component: InspectionRunDetailScreen,
    title: 'Inspection record',
    path: 'inspections/records/:id',
    listPane,
  },
  InspectionTemplateList: {
    component: InspectionTemplateListScreen,
    title: 'Inspection templates',
    path: 'inspections/templates',
    access: 'manager',
    listPane,
  },
  NewInspectionTemplate: {
    component: NewInspectionTemplateScreen,
    title: 'New template',
    path: 'inspections/templates/new',
    access: 'manager',
    listPane,
  },
  InspectionTemplateEditor: {
    component: InspectionTemplateEditorScreen,
    title: 'Edit template',
    path: 'inspections/templates/:id',
    access: 'manager',
    listPane,
  },
};
