export { DefaultSortScreen as default } from "@/components/settings/default-sort-screen";
