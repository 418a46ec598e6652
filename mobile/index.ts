// A launch in the background renders no route, so its task has to be defined here.
import './state/alerts/background';
import 'expo-router/entry';
