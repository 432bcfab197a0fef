import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../../Components/IconButton';

const TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** An image that zooms by pinch, double tap or its button, and pans while zoomed. */
export const ZoomableImage = ({ uri, label }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const clampOffset = (offset, length) => {
    'worklet';
    const maxOffset = (length * (scale.value - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  };

  const toggleZoom = () => {
    scale.value = withTiming(isZoomed ? 1 : TAP_SCALE);
    offsetX.value = withTiming(0);
    offsetY.value = withTiming(0);
    setIsZoomed(!isZoomed);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(event => {
        scale.value = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
      })
      .onEnd(() => scheduleOnRN(setIsZoomed, scale.value > 1)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(event => {
        offsetX.value = clampOffset(offsetX.value + event.changeX, width);
        offsetY.value = clampOffset(offsetY.value + event.changeY, height);
      }),
    Gesture.Tap().numberOfTaps(2).runOnJS(true).onStart(toggleZoom),
  );

  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.value, width) },
      { translateY: clampOffset(offsetY.value, height) },
      { scale: scale.value },
    ],
  }));

  return (
    <View
      style={styles.container}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            accessible
            role="img"
            aria-label={label}
            style={[StyleSheet.absoluteFill, transform]}
          >
            <Image
              aria-hidden
              source={{ uri }}
              resizeMode="contain"
              // Android would otherwise decode it at the size of the unzoomed view.
              resizeMethod="scale"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? t('pageViewer.zoomOut') : t('pageViewer.zoomIn')}
        style={styles.zoomButton}
        onPress={toggleZoom}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  container: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.photoBackground,
  },
  zoomButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
}));
