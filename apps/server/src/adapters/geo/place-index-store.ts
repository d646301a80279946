import type { PlaceMatch, Point } from '@carpool/domain'
import Sqlite from 'better-sqlite3'
import { isCommon, keyOf, numberKeyOf, wordsOf } from './address-words'

const CANDIDATES_PER_WORD = 120
const CANDIDATES_PER_ADDRESS = 1000
/** The driver's own default is 16 MB, which only a large import would fill. */
const WRITER_CACHE_KB = 2000
/** One street's many pieces become one entry in each square of this size. */
const CELL_DEGREES = 0.03
const LAST_CHARACTER = '\u{10ffff}'

export interface NamedEntry extends PlaceMatch {
  key: string
  /** The town, region and postcode, which people may add after the name. */
  area: string
  population: number
}

export interface AddressEntry extends Point {
  label: string
  area: string
}

const SCHEMA = `
  create table names (
    id integer primary key, key text, kind text, cell text, label text, area text,
    lat real, lng real, population integer);
  create unique index names_once on names (key, kind, cell);
  create table words (word text, name integer, primary key (word, name)) without rowid;
  create table addresses (
    street text, number text, cell text, label text, area text, lat real, lng real,
    primary key (street, number, cell, label)) without rowid`

const cellOf = ({ lat, lng }: Point): string =>
  `${Math.round(lat / CELL_DEGREES)},${Math.round(lng / CELL_DEGREES)}`

export function openScratch(file: string): Sqlite.Database {
  const db = new Sqlite(file)
  db.pragma('journal_mode = OFF')
  db.pragma('synchronous = OFF')
  db.pragma(`cache_size = -${WRITER_CACHE_KB}`)
  return db
}

/** Writes a new index. The file is of no use until `finish` has run. */
export class PlaceIndexWriter {
  private readonly db: Sqlite.Database
  private readonly insertName: Sqlite.Statement
  private readonly insertWord: Sqlite.Statement
  private readonly insertAddress: Sqlite.Statement
  readonly counts = { address: 0, place: 0, street: 0, town: 0 }

  constructor(file: string) {
    this.db = openScratch(file)
    this.db.exec(`${SCHEMA}; begin`)
    this.insertName = this.db.prepare(
      'insert or ignore into names values (null, ?, ?, ?, ?, ?, ?, ?, ?)',
    )
    this.insertWord = this.db.prepare('insert or ignore into words values (?, ?)')
    this.insertAddress = this.db.prepare(
      'insert or ignore into addresses values (?, ?, ?, ?, ?, ?, ?)',
    )
  }

  addName(
    kind: Exclude<PlaceMatch['kind'], 'address'>,
    name: string,
    area: string,
    point: Point,
    population = 0,
  ): void {
    const label = area ? `${name}, ${area}` : name
    const added = this.insertName.run(
      keyOf(name),
      kind,
      cellOf(point),
      label,
      area,
      point.lat,
      point.lng,
      population,
    )
    if (added.changes === 0) return
    this.counts[kind]++
    const words = wordsOf(name)
    const telling = words.filter((word) => !isCommon(word))
    for (const { standard } of telling.length > 0 ? telling : words)
      this.insertWord.run(standard, added.lastInsertRowid)
  }

  addAddress(number: string, street: string, town: string, postcode: string, point: Point): void {
    this.addName('street', street, town, point)
    // Where the street's name holds its type as a suffix, as in German, the number comes after it.
    const numberLast = /(strasse|straße|weg|gasse|platz|straat|vej|gatan)$/i.test(street)
    const label = [numberLast ? `${street} ${number}` : `${number} ${street}`, town]
      .filter(Boolean)
      .join(', ')
    const key = [keyOf(street), numberKeyOf(wordsOf(number)), cellOf(point)]
    this.counts.address += this.insertAddress.run(
      ...key,
      label,
      `${town} ${postcode}`,
      point.lat,
      point.lng,
    ).changes
  }

  finish(): void {
    this.db.exec('commit')
    this.db.close()
  }

  abandon(): void {
    this.db.close()
  }
}

const REMOTENESS = '(1 + :pull * ((lat - :lat) * (lat - :lat) + (lng - :lng) * (lng - :lng)))'

const biasOf = (near: Point | undefined): object => ({
  lat: near?.lat ?? 0,
  lng: near?.lng ?? 0,
  pull: near ? 1000 : 0,
})

export class PlaceIndex {
  private readonly db: Sqlite.Database
  private readonly byWord: Sqlite.Statement<[object], NamedEntry>
  private readonly byKey: Sqlite.Statement<[object], NamedEntry>
  private readonly byNumber: Sqlite.Statement<[object], AddressEntry>
  private readonly wordBetween: Sqlite.Statement<[string, string]>
  private readonly listedWords: Sqlite.Statement<[string], { value: string }>

  constructor(file: string) {
    this.db = new Sqlite(file, { readonly: true })
    const nearestAndLargest = (rows: string): Sqlite.Statement<[object], NamedEntry> =>
      this.db.prepare(`
        select key, kind, label, area, lat, lng, population from ${rows}
        order by ${REMOTENESS} / (1000.0 + population) limit ${CANDIDATES_PER_WORD}`)
    this.byWord = nearestAndLargest(
      'words join names on names.id = words.name where word between :from and :to',
    )
    this.byKey = nearestAndLargest('names where key = :key')
    this.byNumber = this.db.prepare(`
      select label, area, lat, lng from addresses where street = :street and number = :number
      order by ${REMOTENESS} limit ${CANDIDATES_PER_ADDRESS}`)
    this.wordBetween = this.db.prepare('select 1 from words where word between ? and ?')
    this.listedWords = this.db.prepare(
      'select value from json_each(?) where exists (select 1 from words where word = value)',
    )
  }

  hasPrefix(prefix: string): boolean {
    return this.wordBetween.get(prefix, prefix + LAST_CHARACTER) !== undefined
  }

  /** Those of these words that are in some name. */
  wordsAmong(words: string[]): string[] {
    return this.listedWords.all(JSON.stringify(words)).map(({ value }) => value)
  }

  /** The nearest and largest entries with this word in their name. */
  withWord(word: string, asPrefix: boolean, near: Point | undefined): NamedEntry[] {
    const to = asPrefix ? word + LAST_CHARACTER : word
    return this.byWord.all({ from: word, to, ...biasOf(near) })
  }

  named(key: string, near: Point | undefined): NamedEntry[] {
    return this.byKey.all({ key, ...biasOf(near) })
  }

  addresses(street: string, number: string, near: Point | undefined): AddressEntry[] {
    return this.byNumber.all({ street, number, ...biasOf(near) })
  }

  close(): void {
    this.db.close()
  }
}
