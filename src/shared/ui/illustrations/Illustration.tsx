import { View } from 'react-native';
import Svg, { Ellipse, G } from 'react-native-svg';

import { CameraDeniedScene, ErrorScene, NotFoundScene, OfflineScene } from './problemScenes';
import {
  ExportScene,
  NoActivitiesScene,
  NoResultsScene,
  NothingToReviewScene,
  PrivacyScene,
  ReadingScene,
  RemindersScene,
  WelcomeScene,
} from './recordScenes';
import { useColors } from './shapes';

const VIEW_BOX_WIDTH = 232;
const VIEW_BOX_HEIGHT = 188;

const SCENES = {
  welcome: WelcomeScene,
  noActivities: NoActivitiesScene,
  nothingToReview: NothingToReviewScene,
  noResults: NoResultsScene,
  reading: ReadingScene,
  reminders: RemindersScene,
  export: ExportScene,
  privacy: PrivacyScene,
  error: ErrorScene,
  cameraDenied: CameraDeniedScene,
  offline: OfflineScene,
  notFound: NotFoundScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = VIEW_BOX_WIDTH }: IllustrationProps) {
  const colors = useColors();
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Ellipse cx={116} cy={94} rx={110} ry={88} fill={colors.accentContainer} />
        <G
          fill={colors.card}
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
