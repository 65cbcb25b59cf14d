import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'

// Nothing waits for these: the page has fetched them by now. Phones have them built in.
for (const [family, url] of Object.entries({ Inter_400Regular, Inter_500Medium, Inter_700Bold }))
  document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }))
