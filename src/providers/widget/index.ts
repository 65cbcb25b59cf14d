// A browser has no widget. Phones take the `.ios` and `.android` siblings.
export {}
