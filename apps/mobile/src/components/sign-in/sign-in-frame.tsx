import { makeStyles, ThemeProvider } from '@rneui/themed';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skyline } from '@/components/artwork/skyline';
import { BackButton, Column, Text } from '@/components/ui';
import { createAppTheme } from '@/theme/theme';

const DARK_THEME = createAppTheme('dark');
/** Heights of the skyline's picture and of the dark water below it, as fractions of its width. */
const PICTURE_RATIO = 0.92;
const WATER_RATIO = 1.23;
/** Keeps a field's error and its submit button above the keyboard. */
const KEYBOARD_OFFSET = 130;

function SkylineLayout({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.page, { paddingBottom: insets.bottom }]}>
          <View style={[styles.picture, { maxHeight: width * PICTURE_RATIO }]}>
            <View
              style={[styles.skyline, { height: width * (PICTURE_RATIO + WATER_RATIO), bottom: -width * WATER_RATIO }]}
            >
              <Skyline />
            </View>
          </View>
          <Column gap="md" style={styles.content}>
            {children}
          </Column>
        </View>
      </KeyboardAwareScrollView>
      <View style={[styles.backButton, { top: insets.top }]}>
        <BackButton />
      </View>
    </View>
  );
}

/** A dark screen whose content lies on the skyline's water. A short phone shows less of the sky. */
export function SignInFrame({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <SkylineLayout>{children}</SkylineLayout>
    </ThemeProvider>
  );
}

export function SignInHeading({ title, message }: { title: string; message?: string }): ReactNode {
  return (
    <Column>
      <Text role="heading" variant="display" align="center">
        {title}
      </Text>
      {message !== undefined && <Text align="center">{message}</Text>}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  page: { flexGrow: 1, overflow: 'hidden' },
  picture: { flexGrow: 1, minHeight: 200, pointerEvents: 'none' },
  skyline: { position: 'absolute', left: 0, right: 0 },
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  backButton: { position: 'absolute', left: spacing.md, marginTop: spacing.sm },
}));
