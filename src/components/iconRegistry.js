// Imported by path, because the package's index adds every icon (5 MB) to the bundle.
import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import ArrowTurnBackwardIcon from '@hugeicons/core-free-icons/ArrowTurnBackwardIcon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import CancelCircleIcon from '@hugeicons/core-free-icons/CancelCircleIcon';
import ChampionIcon from '@hugeicons/core-free-icons/ChampionIcon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import CrownIcon from '@hugeicons/core-free-icons/CrownIcon';
import DashboardSquare01Icon from '@hugeicons/core-free-icons/DashboardSquare01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import File01Icon from '@hugeicons/core-free-icons/File01Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import FlashIcon from '@hugeicons/core-free-icons/FlashIcon';
import Gps01Icon from '@hugeicons/core-free-icons/Gps01Icon';
import GpsOff01Icon from '@hugeicons/core-free-icons/GpsOff01Icon';
import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import ImageAdd01Icon from '@hugeicons/core-free-icons/ImageAdd01Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import LocationOffline01Icon from '@hugeicons/core-free-icons/LocationOffline01Icon';
import Logout01Icon from '@hugeicons/core-free-icons/Logout01Icon';
import MapsIcon from '@hugeicons/core-free-icons/MapsIcon';
import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import MusicNote01Icon from '@hugeicons/core-free-icons/MusicNote01Icon';
import Navigation03Icon from '@hugeicons/core-free-icons/Navigation03Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import PinIcon from '@hugeicons/core-free-icons/PinIcon';
import PinOffIcon from '@hugeicons/core-free-icons/PinOffIcon';
import Radar01Icon from '@hugeicons/core-free-icons/Radar01Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import Shield01Icon from '@hugeicons/core-free-icons/Shield01Icon';
import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import Sword03Icon from '@hugeicons/core-free-icons/Sword03Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import UserIcon from '@hugeicons/core-free-icons/UserIcon';
import UserAdd01Icon from '@hugeicons/core-free-icons/UserAdd01Icon';
import UserBlock01Icon from '@hugeicons/core-free-icons/UserBlock01Icon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import VolumeHighIcon from '@hugeicons/core-free-icons/VolumeHighIcon';
import VolumeOffIcon from '@hugeicons/core-free-icons/VolumeOffIcon';
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';

export const ICONS = {
  add: Add01Icon,
  addImage: ImageAdd01Icon,
  back: ArrowLeft01Icon,
  battle: Sword03Icon,
  block: UserBlock01Icon,
  calendar: Calendar03Icon,
  camera: Camera01Icon,
  cancelled: CancelCircleIcon,
  check: Tick02Icon,
  clock: Clock01Icon,
  close: Cancel01Icon,
  crown: CrownIcon,
  delete: Delete02Icon,
  device: SmartPhone01Icon,
  document: File01Icon,
  down: ArrowDown01Icon,
  edit: PencilEdit02Icon,
  flash: FlashIcon,
  forward: ArrowRight01Icon,
  gpsOff: GpsOff01Icon,
  grid: DashboardSquare01Icon,
  group: UserGroupIcon,
  image: Image01Icon,
  invite: UserAdd01Icon,
  location: Location01Icon,
  locationOff: LocationOffline01Icon,
  lock: SquareLock02Icon,
  map: MapsIcon,
  more: MoreHorizontalIcon,
  music: MusicNote01Icon,
  muted: VolumeOffIcon,
  navigate: Navigation03Icon,
  offline: WifiDisconnected01Icon,
  pin: PinIcon,
  player: UserIcon,
  question: HelpCircleIcon,
  radar: Radar01Icon,
  recenter: Gps01Icon,
  refresh: RefreshIcon,
  report: Flag02Icon,
  search: Search01Icon,
  settings: Settings01Icon,
  shield: Shield01Icon,
  signOut: Logout01Icon,
  sound: VolumeHighIcon,
  success: CheckmarkCircle02Icon,
  trophy: ChampionIcon,
  undo: ArrowTurnBackwardIcon,
  unpin: PinOffIcon,
  up: ArrowUp01Icon,
  warning: Alert02Icon,
};
