/* The console scrolls inside one window-high frame, of which a browser would print one page. */
.report {
  display: none;
}

@media print {
  html:has(.report),
  body:has(.report) {
    height: auto;
    overflow: visible;
    background: none;
  }

  body:has(.report) > #root {
    display: none;
  }

  .report {
    display: block;
    print-color-adjust: exact;
  }

  .report > * {
    margin-bottom: 16px;
    break-inside: avoid;
  }
}

@page {
  margin: 14mm;
}
