import { useState } from "react";
import { useApplyImport, usePreviewImport } from "../../Api/imports";
import { pickSpreadsheet } from "../../Services/transfer/spreadsheetFiles";
import { usePlatform } from "../../Stores/PlatformContext";

/**
 * Takes one file of `kind` through its preview and its import. While `spreadsheet` is set, so is one
 * of `uploadPercent` (a request is running), `error` (it failed) and `result` (the server's reply).
 */
const useImport = kind => {
    const platform = usePlatform();
    const previewImport = usePreviewImport();
    const applyImport = useApplyImport();
    const [state, setState] = useState({});

    const sendFile = async (spreadsheet, isPreview) => {
        const request = { spreadsheet, isPreview };
        const onUploadProgress = ({ progress = 0 }) =>
            setState(current =>
                // axios throttles these events, so the last one can follow the reply.
                current.uploadPercent === undefined
                    ? current
                    : { ...current, uploadPercent: progress * 100 },
            );
        setState({ ...request, uploadPercent: 0 });
        try {
            const send = isPreview ? previewImport : applyImport;
            setState({
                ...request,
                result: await send(kind, { file: spreadsheet.file, onUploadProgress }),
            });
        } catch (error) {
            setState({ ...request, error });
        }
    };

    const chooseFile = async () => {
        const spreadsheet = await pickSpreadsheet(platform);
        if (spreadsheet) {
            await sendFile(spreadsheet, true);
        }
    };

    return {
        ...state,
        chooseFile,
        confirmImport: () => sendFile(state.spreadsheet, false),
        retryRequest: () => sendFile(state.spreadsheet, state.isPreview),
        clearFile: () => setState({}),
    };
};

export default useImport;
