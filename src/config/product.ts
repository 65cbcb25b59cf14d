import product from './product.json'

interface Product {
  name: string
  bundleId: string
  buildNumber: number
  /** False builds the app without the home-screen widgets and their native code. */
  widgets: boolean
  premiumProductId: string
  privacyUrl: string
  termsUrl: string
}

/** The values are JSON because app.config.ts reads them too, and Expo does not compile what that file imports. */
export const PRODUCT: Readonly<Product> = product
