import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faBed} from '@fortawesome/free-solid-svg-icons/faBed';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faCircleMinus} from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faFile} from '@fortawesome/free-solid-svg-icons/faFile';
import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faFlagCheckered} from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faGift} from '@fortawesome/free-solid-svg-icons/faGift';
import {faGripLines} from '@fortawesome/free-solid-svg-icons/faGripLines';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faLanguage} from '@fortawesome/free-solid-svg-icons/faLanguage';
import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faListOl} from '@fortawesome/free-solid-svg-icons/faListOl';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faPrint} from '@fortawesome/free-solid-svg-icons/faPrint';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faScaleBalanced} from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import {faShapes} from '@fortawesome/free-solid-svg-icons/faShapes';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {faStopwatch} from '@fortawesome/free-solid-svg-icons/faStopwatch';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

/** Each work category is also an icon name. */
export const icons = {
  add: faPlus,
  archive: faBoxArchive,
  back: faChevronLeft,
  bed: faBed,
  bell: faBell,
  bolt: faBolt,
  buffer: faMugHot,
  calendar: faCalendarDays,
  check: faCheck,
  clear: faCircleXmark,
  clock: faClock,
  comic: faPenNib,
  delete: faTrash,
  done: faCircleCheck,
  dragHandle: faGripLines,
  edit: faPen,
  error: faCircleExclamation,
  event: faStar,
  export: faFileExport,
  externalLink: faArrowUpRightFromSquare,
  eye: faEye,
  fanBook: faBookOpen,
  finish: faFlagCheckered,
  forward: faChevronRight,
  goods: faGift,
  home: faHouse,
  hourglass: faHourglassHalf,
  illustration: faPalette,
  importFile: faFileImport,
  info: faCircleInfo,
  language: faLanguage,
  license: faScaleBalanced,
  link: faLink,
  lock: faLock,
  mascot: faFaceSmile,
  menu: faEllipsis,
  other: faShapes,
  pages: faFile,
  printer: faPrint,
  remove: faCircleMinus,
  restore: faRotateLeft,
  settings: faGear,
  share: faArrowUpFromBracket,
  start: faPlay,
  steps: faListOl,
  stopwatch: faStopwatch,
  submission: faFlag,
  subtract: faMinus,
  swap: faRightLeft,
  templates: faLayerGroup,
  warning: faTriangleExclamation,
};

export type IconName = keyof typeof icons;
