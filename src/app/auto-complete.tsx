export { AutoCompleteScreen as default } from "@/components/settings/auto-complete-screen";
