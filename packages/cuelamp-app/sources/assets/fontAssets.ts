import BricolageGrotesqueBold from './fonts/BricolageGrotesque_700Bold.ttf';
import PlexMono from './fonts/IBMPlexMono_400Regular.ttf';
import PlexMonoSemiBold from './fonts/IBMPlexMono_600SemiBold.ttf';
import PlexSans from './fonts/IBMPlexSans_400Regular.ttf';
import PlexSansSemiBold from './fonts/IBMPlexSans_600SemiBold.ttf';

export const FONT_ASSETS = { PlexSans, PlexSansSemiBold, PlexMono, PlexMonoSemiBold, BricolageGrotesqueBold };
