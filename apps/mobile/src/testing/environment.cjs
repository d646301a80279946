const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env')
const WebSocket = require('ws')

const serverKit = import('tsx/esm/api').then(
  ({ register }) => register() && import('@carpool/server/testing'),
)

/** Gives each test file a real server, which runs outside Jest's sandbox, and Node's own networking. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup()
    const { TestServer } = await serverKit
    this.server = await TestServer.start()
    this.global.outside = { server: this.server, fetch, AbortController, WebSocket }
  }

  async teardown() {
    await this.server?.stop()
    await super.teardown()
  }
}
