import type { Point } from '@carpool/domain'
import type Sqlite from 'better-sqlite3'
import type { OsmItem } from './osm-file'
import { openScratch } from './place-index-store'

const SAMPLED_NODES = 8
const SCALE = 1e7

/** Every node's position, on disk, so that an import's memory does not grow with its file. */
export class OsmPoints {
  private readonly db: Sqlite.Database
  private readonly addNode: Sqlite.Statement
  private readonly addWay: Sqlite.Statement
  private readonly node: Sqlite.Statement<[number], Point>
  private readonly firstNode: Sqlite.Statement<[number], { node: number }>

  constructor(file: string) {
    this.db = openScratch(file)
    this.db.exec(`
      create table nodes (id integer primary key, lat integer, lng integer);
      create table ways (id integer primary key, node integer);
      begin`)
    this.addNode = this.db.prepare('insert or ignore into nodes values (?, ?, ?)')
    this.addWay = this.db.prepare('insert or ignore into ways values (?, ?)')
    this.node = this.db.prepare(
      `select lat / ${SCALE}.0 as lat, lng / ${SCALE}.0 as lng from nodes where id = ?`,
    )
    this.firstNode = this.db.prepare('select node from ways where id = ?')
  }

  remember(item: OsmItem): void {
    if (item.type === 'node')
      this.addNode.run(item.id, Math.round(item.lat * SCALE), Math.round(item.lon * SCALE))
    if (item.type === 'way') this.addWay.run(item.id, item.refs[0] ?? null)
  }

  /** The middle of an outline, or a point on a line. */
  pointOf(item: OsmItem): Point | undefined {
    if (item.type === 'node') return { lat: item.lat, lng: item.lon }
    if (item.type === 'way') {
      const { refs } = item
      return this.middleOf(
        refs[0] === refs.at(-1) ? refs.slice(1) : refs.slice(refs.length >> 1).slice(0, 1),
      )
    }
    if (item.type !== 'relation') return undefined
    return this.middleOf(
      item.members.flatMap(({ type, ref }) =>
        type === 'way' ? (this.firstNode.get(ref)?.node ?? []) : [],
      ),
    )
  }

  close(): void {
    this.db.close()
  }

  private middleOf(nodeIds: number[]): Point | undefined {
    const step = Math.ceil(nodeIds.length / SAMPLED_NODES)
    const points = nodeIds.flatMap((id, index) =>
      index % step === 0 ? (this.node.get(id) ?? []) : [],
    )
    if (points.length === 0) return undefined
    const mean = (axis: keyof Point): number =>
      Number((points.reduce((sum, it) => sum + it[axis], 0) / points.length).toFixed(6))
    return { lat: mean('lat'), lng: mean('lng') }
  }
}
