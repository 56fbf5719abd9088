// The stack of screens. Which of them exist depends on the session.

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppStore, useIsSignedIn } from '../hooks/useAppContext';
import { useIsProfileIncomplete } from '../hooks/useUser';
import { CompleteProfileScreen } from '../screens/auth/CompleteProfileScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { AddCardScreen } from '../screens/booking/AddCardScreen';
import { AddressSearchScreen } from '../screens/booking/AddressSearchScreen';
import { OffersScreen } from '../screens/booking/OffersScreen';
import { PaymentConfirmScreen } from '../screens/booking/PaymentConfirmScreen';
import { PinDropScreen } from '../screens/booking/PinDropScreen';
import { AccountDataScreen } from '../screens/profile/AccountDataScreen';
import { AddSavedPlaceScreen } from '../screens/profile/AddSavedPlaceScreen';
import { AppearanceScreen } from '../screens/profile/AppearanceScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { HelpScreen } from '../screens/profile/HelpScreen';
import { LanguageScreen } from '../screens/profile/LanguageScreen';
import { LegalScreen } from '../screens/profile/LegalScreen';
import { MobilityNeedsScreen } from '../screens/profile/MobilityNeedsScreen';
import { NotificationsScreen } from '../screens/profile/NotificationsScreen';
import { PaymentMethodsScreen } from '../screens/profile/PaymentMethodsScreen';
import { SavedPlacesScreen } from '../screens/profile/SavedPlacesScreen';
import { ActiveRideScreen } from '../screens/ride/ActiveRideScreen';
import { RatingScreen } from '../screens/ride/RatingScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 on, a swipe anywhere goes back, which competes with panning. */
const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/**
 * A screen that stops existing leaves the stack, and an empty stack shows the
 * first screen listed. A guest who signs in thus returns to where they were.
 */
export function RootNavigator() {
  const isSignedIn = useIsSignedIn();
  const isGuest = useAppStore('session', state => state.status === 'guest');
  const isProfileIncomplete = useIsProfileIncomplete();
  const hasEntered = isSignedIn || isGuest;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!hasEntered && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {isProfileIncomplete && (
        <Stack.Screen
          name="CompleteProfile"
          component={CompleteProfileScreen}
          options={{ gestureEnabled: false }}
        />
      )}
      {hasEntered && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
          <Stack.Screen
            name="PinDrop"
            component={PinDropScreen}
            options={MAP_SCREEN_OPTIONS}
          />
          <Stack.Screen
            name="Offers"
            component={OffersScreen}
            options={MAP_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </Stack.Group>
      )}
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen
            name="PaymentConfirm"
            component={PaymentConfirmScreen}
          />
          <Stack.Screen name="AddCard" component={AddCardScreen} />
          <Stack.Screen
            name="ActiveRide"
            component={ActiveRideScreen}
            options={MAP_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Rating" component={RatingScreen} />
          <Stack.Screen
            name="TripDetail"
            component={TripDetailScreen}
            options={MAP_SCREEN_OPTIONS}
          />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
          <Stack.Screen name="AddSavedPlace" component={AddSavedPlaceScreen} />
          <Stack.Screen
            name="PaymentMethods"
            component={PaymentMethodsScreen}
          />
          <Stack.Screen name="MobilityNeeds" component={MobilityNeedsScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="AccountData" component={AccountDataScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Group>
      )}
      <Stack.Screen
        name="Legal"
        component={LegalScreen}
        navigationKey={String(hasEntered)}
      />
    </Stack.Navigator>
  );
}
