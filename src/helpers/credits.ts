import type { IllustrationName } from "@najma/domain"

type Credit = {
	name: string
	copyright: string
	licence: string
	url: string
	illustration: IllustrationName
}

/** Licences require their notices as written, so these are not translated. */
export const CREDITS: Credit[] = [
	{
		name: "Fluent Emoji",
		copyright: "© Microsoft Corporation",
		licence: "MIT License",
		url: "https://github.com/microsoft/fluentui-emoji/blob/main/LICENSE",
		illustration: "artistPalette",
	},
	{
		name: "Nunito",
		copyright: "© 2014 The Nunito Project Authors",
		licence: "SIL Open Font License 1.1",
		url: "https://github.com/googlefonts/nunito",
		illustration: "pencil",
	},
	{
		name: "Baloo Bhaijaan 2",
		copyright: "© 2019 The Baloo 2 Project Authors",
		licence: "SIL Open Font License 1.1",
		url: "https://github.com/EkType/Baloo2",
		illustration: "crayon",
	},
	{
		name: "Ionicons",
		copyright: "© Ionic",
		licence: "MIT License",
		url: "https://github.com/ionic-team/ionicons/blob/main/LICENSE",
		illustration: "sparkles",
	},
	{
		name: "React Native",
		copyright: "© Meta Platforms, Inc. and affiliates",
		licence: "MIT License",
		url: "https://github.com/facebook/react-native/blob/main/LICENSE",
		illustration: "mobilePhone",
	},
	{
		name: "Expo",
		copyright: "© 650 Industries, Inc.",
		licence: "MIT License",
		url: "https://github.com/expo/expo/blob/main/LICENSE",
		illustration: "rocket",
	},
	{
		name: "Firebase JavaScript SDK",
		copyright: "© Google LLC",
		licence: "Apache License 2.0",
		url: "https://github.com/firebase/firebase-js-sdk/blob/main/LICENSE",
		illustration: "cloud",
	},
]
