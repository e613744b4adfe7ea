// One import for each icon: the library's index would put all of its icons in the bundle.
import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import Building from 'lucide-react-native/icons/building';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Diff from 'lucide-react-native/icons/diff';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Map from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Microscope from 'lucide-react-native/icons/microscope';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Tablet from 'lucide-react-native/icons/tablet';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  add: Plus,
  back: ChevronLeft,
  calculator: Calculator,
  calendar: CalendarDays,
  camera: Camera,
  cancelled: Ban,
  check: Check,
  circle: Circle,
  clock: Clock,
  close: X,
  copy: Copy,
  current: CircleDot,
  delete: Trash,
  document: FileText,
  down: ChevronDown,
  download: Download,
  edit: Pencil,
  equipment: Wrench,
  error: CircleAlert,
  fail: CircleX,
  forward: ChevronRight,
  history: RotateCcwClock,
  info: Info,
  key: KeyRound,
  link: Link,
  lock: Lock,
  microscope: Microscope,
  minus: Minus,
  moveDown: ArrowDown,
  moveUp: ArrowUp,
  next: ArrowRight,
  office: Building,
  offline: CloudOff,
  pass: CircleCheck,
  people: Users,
  person: User,
  photo: Image,
  place: MapPin,
  plan: Map,
  print: Printer,
  pump: Gauge,
  questions: ListChecks,
  records: Archive,
  redo: Redo2,
  search: Search,
  settings: Settings,
  share: Share,
  sign: Diff,
  signOut: LogOut,
  signature: Signature,
  start: Play,
  stop: CircleStop,
  sync: RefreshCw,
  synced: CloudCheck,
  tablet: Tablet,
  template: LayoutTemplate,
  thermometer: Thermometer,
  todo: CircleDashed,
  undo: Undo2,
  up: ChevronUp,
  upload: Upload,
  view: Eye,
  warning: TriangleAlert,
};
