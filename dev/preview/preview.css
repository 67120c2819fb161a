/* On a phone, a Text's "left" and "right" mean start and end. In a browser they are physical. */
[dir="rtl"] :not(input, textarea)[style*="text-align: left"] {
	text-align: right !important;
}
[dir="rtl"] :not(input, textarea)[style*="text-align: right"] {
	text-align: left !important;
}

/* A phone draws no focus outline; the field's own border shows focus. */
input,
textarea {
	outline: none;
}

/* A phone's multi-line field grows with its text. */
textarea {
	field-sizing: content;
}
