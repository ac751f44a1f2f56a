export { DeleteLibraryScreen as default } from "@/components/settings/delete-library-screen";
