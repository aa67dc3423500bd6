import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { Mukta_700Bold } from '@expo-google-fonts/mukta/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontFiles = { Mukta_400Regular, Mukta_600SemiBold, Mukta_700Bold, ...Ionicons.font };
