import type {AnimationObject} from 'lottie-react-native';
import type {MascotTrigger} from '../lib/Domain/entities';
import behind from './mascot/behind.json';
import dueToday from './mascot/dueToday.json';
import noWork from './mascot/noWork.json';
import onTrack from './mascot/onTrack.json';
import stepDone from './mascot/stepDone.json';
import workDone from './mascot/workDone.json';

export const mascotAnimations: Record<MascotTrigger, AnimationObject> = {
  behind,
  dueToday,
  noWork,
  onTrack,
  stepDone,
  workDone,
};
