// A phone may start the app only to run a background task, so those are defined before any screen.
import './src/background'
import 'expo-router/entry'
