import { AUTH_SCREEN_PATHS } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { JoinScreen } from './JoinScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { ServerAddressScreen } from './ServerAddressScreen';
import { SingleSignOnScreen } from './SingleSignOnScreen';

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
        Join: { path: AUTH_SCREEN_PATHS.join, Component: JoinScreen },
        ForgotPassword: { path: 'forgot-password', Component: ForgotPasswordScreen },
        ResetPassword: { path: AUTH_SCREEN_PATHS.resetPassword, Component: ResetPasswordScreen },
        SingleSignOn: { path: AUTH_SCREEN_PATHS.singleSignOn, Component: SingleSignOnScreen },
        ServerAddress: { path: 'server', Component: ServerAddressScreen },
    },
};
