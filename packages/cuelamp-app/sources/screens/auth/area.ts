import { AUTH_SCREEN_PATHS } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Join: { code?: string; server?: string };
        ForgotPassword: { email?: string };
        ResetPassword: { code?: string };
        SingleSignOn: { code?: string; error?: string };
        ServerAddress: NoParams;
    }
}

export const authArea: AppArea = {
    screens: {
        Join: { path: AUTH_SCREEN_PATHS.join, Component: deferComponent('JoinScreen') },
        ForgotPassword: { path: 'forgot-password', Component: deferComponent('ForgotPasswordScreen') },
        ResetPassword: { path: AUTH_SCREEN_PATHS.resetPassword, Component: deferComponent('ResetPasswordScreen') },
        SingleSignOn: { path: AUTH_SCREEN_PATHS.singleSignOn, Component: deferComponent('SingleSignOnScreen') },
        ServerAddress: { path: 'server', Component: deferComponent('ServerAddressScreen') },
    },
};
