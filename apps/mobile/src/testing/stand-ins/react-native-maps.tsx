import { Component, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

export default class MapView extends Component<ViewProps> {
  animateToRegion(): void {}

  override render(): ReactElement {
    return <View testID="native-map">{this.props.children}</View>
  }
}

export { View as Marker, View as Polyline }
