import { type ReactNode, useState } from "react";
import { RefreshControl, View } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentLayout } from "@/hooks/use-content-layout";
import { getThemeColor } from "@/lib/theme-colors";

/** The scroll offset at which the status bar's background is fully visible. */
const STATUS_BAR_FADE_DISTANCE = 48;

function StatusBarBackground({ scrollOffset }: { scrollOffset: SharedValue<number> }): ReactNode {
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, STATUS_BAR_FADE_DISTANCE], [0, 1], "clamp"),
  }));
  return (
    <View className="pointer-events-none absolute inset-x-0 top-0 z-10">
      <Animated.View style={fadeStyle}>
        <View className="bg-background/90" style={{ height: insets.top }} />
      </Animated.View>
    </View>
  );
}

interface HomeScrollViewProps {
  /** Renders the full-width view that runs under the status bar. */
  renderHeader: (scrollOffset: SharedValue<number>) => ReactNode;
  onRefresh: () => Promise<void>;
  children: ReactNode;
}

export function HomeScrollView({
  renderHeader,
  onRefresh,
  children,
}: HomeScrollViewProps): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const insets = useSafeAreaInsets();
  const { sideInset } = useContentLayout();
  const spinnerColor = getThemeColor("foreground");
  const scrollOffset = useSharedValue(0);
  const trackScrollOffset = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <>
      <Animated.ScrollView
        contentInsetAdjustmentBehavior="never"
        showsVerticalScrollIndicator={false}
        onScroll={trackScrollOffset}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={startRefresh}
            progressViewOffset={insets.top}
            tintColor={spinnerColor}
            colors={[spinnerColor]}
            progressBackgroundColor={getThemeColor("overlay")}
            // iOS draws the spinner behind the content, where the stretched artwork would hide it.
            style={{ zIndex: 1 }}
          />
        }
      >
        {renderHeader(scrollOffset)}
        <View style={{ paddingHorizontal: sideInset, paddingBottom: insets.bottom + 16 }}>
          {children}
        </View>
      </Animated.ScrollView>
      <StatusBarBackground scrollOffset={scrollOffset} />
    </>
  );
}
