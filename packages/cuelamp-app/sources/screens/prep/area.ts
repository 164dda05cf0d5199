import { checklistTemplateSaveEdit } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';
import { PrepPrefetch } from './PrepPrefetch';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Prep: NoParams;
        Checklist: { sessionId: string; kind?: string };
        ChecklistTemplates: { kind?: string };
    }
}

export const prepArea: AppArea = {
    screens: {
        Prep: { path: 'prep', tab: 'Prep', Component: deferComponent('PrepScreen') },
        Checklist: { path: 'prep/sessions/:sessionId', tab: 'Prep', Component: deferComponent('ChecklistScreen') },
        ChecklistTemplates: {
            path: 'prep/templates',
            tab: 'Prep',
            Component: deferComponent('TemplatesScreen'),
            isAllowed: checklistTemplateSaveEdit.isAllowed,
        },
    },
    Background: PrepPrefetch,
};
