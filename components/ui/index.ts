export { AlertText } from './AlertText';
export { AppText } from './AppText';
export { Badge } from './Badge';
export { BottomSheet, SheetHandle } from './BottomSheet';
export { Button } from './Button';
export { Card, TouchableCard, useCardShadow } from './Card';
export { DayTypeSwitch } from './DayTypeSwitch';
export { Divider } from './Divider';
export { EmptyState } from './EmptyState';
export { HeroCardHeader, HeroCloseButton } from './HeroParts';
export { HeroScrollView } from './HeroScrollView';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { IconCircle } from './IconCircle';
export { IslandSilhouette } from './IslandSilhouette';
export { KeyboardFrame } from './KeyboardFrame';
export { ListRow } from './ListRow';
export { ListSkeleton, SkeletonBar } from './ListSkeleton';
export { NotFoundScreen } from './NotFoundScreen';
export { Notice } from './Notice';
export { DateField, TimeField } from './PickerFields';
export { ProgressBar } from './ProgressBar';
export { RouteBadge } from './RouteBadge';
export { RowGroup, RowGroupItem } from './RowGroup';
export {
  BackButton,
  Screen,
  ScreenScrollView,
  ScreenTitle,
  TabTitle,
  useGoBack,
  useScreenContentStyle,
} from './Screen';
export { SectionLabel } from './SectionLabel';
export { SegmentedControl } from './SegmentedControl';
export { SearchField, TextField } from './TextField';
export { TimeLabel, TimeRange, TimeSentence } from './TimeLabel';
export {
  Footnote,
  OutsideValidityState,
  PastDateNotice,
  SampleNotice,
  UpdatesLinkButton,
  ValidityNotice,
} from './TimetableNotices';
export { ToastProvider, useShowToast } from './Toast';
export { Touchable } from './Touchable';
