import { checklistTemplateSaveEdit } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { ChecklistScreen } from './ChecklistScreen';
import { PrepPrefetch } from './PrepPrefetch';
import { PrepScreen } from './PrepScreen';
import { TemplatesScreen } from './TemplatesScreen';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Prep: NoParams;
        Checklist: { sessionId: string; kind?: string };
        ChecklistTemplates: { kind?: string };
    }
}

export const prepArea: AppArea = {
    screens: {
        Prep: { path: 'prep', tab: 'Prep', Component: PrepScreen },
        Checklist: { path: 'prep/sessions/:sessionId', tab: 'Prep', Component: ChecklistScreen },
        ChecklistTemplates: {
            path: 'prep/templates',
            tab: 'Prep',
            Component: TemplatesScreen,
            isAllowed: checklistTemplateSaveEdit.isAllowed,
        },
    },
    Background: PrepPrefetch,
};
