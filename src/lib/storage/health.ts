import { create } from 'zustand'

interface StorageHealth {
  /** A write failed, and its data is held in memory until a retry succeeds. */
  hasUnsaved: boolean
  /** A stored value could not be read and was set aside. */
  foundDamage: boolean
}

export const useStorageHealth = create<StorageHealth>(() => ({ hasUnsaved: false, foundDamage: false }))
